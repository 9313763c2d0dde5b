import { useRef, useState } from 'react';

import { ConditionControls } from './ConditionControls';
import { EventLog } from './EventLog';
import { PEOPLE } from '../../seed/data/people.mjs';
import './workbench.css';

const SAMPLE_SHARES = {
  Link: { text: 'https://letterboxd.com/film/past-lives/' },
  'Map link': { text: 'https://maps.apple.com/?q=Padaria+da+Bica&ll=38.7096,-9.1465' },
  Text: { text: 'The bakery with the green door, behind the market' },
  Photo: { photoCount: 1 },
  'Three photos': { photoCount: 3 },
};

/** The app in a phone-sized iframe, beside the controls of its simulator. */
export function Workbench() {
  const frameRef = useRef(null);
  const [simulator, setSimulator] = useState(null);

  function signInPerson({ userId, email }) {
    frameRef.current.contentWindow.location.replace(`/?${new URLSearchParams({ userId, email })}`);
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        title="Findling"
        src="/?phone"
        onLoad={(event) => setSimulator(event.target.contentWindow.simulator)}
      />
      <aside>
        <h1>
          Findling <em>preview.</em>
        </h1>
        <h2>Test logins</h2>
        <div className="buttons">
          {Object.values(PEOPLE).map((person) => (
            <button key={person.userId} title={person.summary} onClick={() => signInPerson(person)}>
              {person.email.split('@')[0]}
            </button>
          ))}
        </div>
        {simulator && (
          <>
            <h2>Share into the app</h2>
            <div className="buttons">
              {Object.entries(SAMPLE_SHARES).map(([label, share]) => (
                <button key={label} onClick={() => simulator.receiveShare(share)}>
                  {label}
                </button>
              ))}
            </div>
            <ConditionControls store={simulator.conditions} />
            <EventLog simulator={simulator} />
          </>
        )}
      </aside>
    </main>
  );
}

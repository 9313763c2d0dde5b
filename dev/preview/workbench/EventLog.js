import { useEffect, useState } from 'react';

const MAX_EVENT_COUNT = 4;

/** The latest requests of the app to the operating system, newest first. */
export function EventLog({ simulator }) {
  const [events, setEvents] = useState([]);
  useEffect(
    () =>
      simulator.systemEvents.subscribe((event) =>
        setEvents((olderEvents) => [event, ...olderEvents].slice(0, MAX_EVENT_COUNT)),
      ),
    [simulator],
  );

  return (
    <section role="log">
      <h2>Outside the app</h2>
      {events.length === 0 && <p>Notifications, shares and opened links appear here.</p>}
      {events.map(({ text, notificationUrl }, index) => (
        <p key={index}>
          {text}{' '}
          {notificationUrl && (
            <button onClick={() => simulator.notificationOpens.emit(notificationUrl)}>Open</button>
          )}
        </p>
      ))}
    </section>
  );
}

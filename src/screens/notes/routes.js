import { ConversationScreen } from './ConversationScreen';
import { ConversationsScreen } from './ConversationsScreen';
import { MyNotesScreen } from './MyNotesScreen';
import { NoteComposerScreen } from './NoteComposerScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const NOTES_ROUTES = [
  { name: 'Conversation', component: ConversationScreen },
  { name: 'Conversations', component: ConversationsScreen },
  { name: 'MyNotes', component: MyNotesScreen },
  {
    name: 'NoteComposer',
    component: NoteComposerScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];

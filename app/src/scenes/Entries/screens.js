import Entry from './Entry';
import EntryEditor from './EntryEditor';
import Group from './Group';

export default {
  EntryEditor: { component: EntryEditor, path: 'write', tab: 'Home', fullScreen: true },
  Entry: { component: Entry, path: 'entries/:entryId', tab: 'Cases' },
  Group: { component: Group, path: 'groups/:groupId/:section?', tab: 'Home' },
};

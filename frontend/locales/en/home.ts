export default {
  entrances: 'Entrances',
  recent: 'Recent',
  open: 'Open',
  opened: 'Opened',
  offline: 'Offline',
  openEntrance: 'Open {{name}}',
  entranceOpened: 'Opened {{name}}',
  entranceOffline: '{{name}} is offline',
  offlineBanner: "Offline — can't open entrances",
  empty: {
    title: 'No entrances yet',
    message: 'Ask your property manager for access to the entrances you use.',
  },
  switcher: {
    title: 'Your properties',
    label: 'Switch property: {{name}}',
    hint: 'Calls from all your properties ring on this phone.',
  },
  arrival: {
    nearby: 'Nearby · {{meters}} m',
    open: 'Open nearby entrance: {{name}}',
    away: 'Arrival shortcut',
    awayTitle: 'Nothing nearby',
    awayMessage: 'The nearest entrance appears here as you arrive.',
  },
  dnd: {
    title: 'Do Not Disturb',
    on: "On · calls won't ring",
    off: 'Silence visitor calls',
    scheduled: 'Scheduled {{start}} – {{end}}',
  },
  cannotRing: {
    title: "Calls can't ring",
    message: 'Turn on notifications so you know when someone is at the door.',
    allow: 'Turn on notifications',
  },
  fullScreen: {
    title: "Calls can't fill the lock screen",
    message: "Allow full-screen notifications so you don't miss a visitor.",
  },
  invitations_one: '{{count}} invitation',
  invitations_other: '{{count}} invitations',
};

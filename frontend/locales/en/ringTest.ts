export default {
  title: 'Notification test',
  start: 'Ring this phone',
  startAgain: 'Test again',
  idle: {
    title: 'Will your phone ring?',
    message: 'Get a test call the way a visitor’s would arrive. Only this phone rings.',
  },
  running: { title: 'Calling your phone…', message: 'This usually takes a second or two.' },
  rang: {
    title: 'Your phone rang',
    message: 'Visitors’ calls reach this phone.',
    slowMessage: 'That’s slower than usual. A weak signal or battery saver can delay calls.',
    delay: '{{seconds}} s',
  },
  blockers: {
    notifications_off: {
      title: 'Notifications are off',
      message: 'Lintel needs them to tell you when someone is at the door.',
      action: 'Turn on notifications',
    },
    full_screen_off: {
      title: 'Full-screen calls are off',
      message: 'Without them, a call on your locked phone is easy to miss.',
      action: 'Allow full-screen calls',
    },
    do_not_disturb: {
      title: 'Do Not Disturb is on',
      message: 'Visitors can’t ring this phone while it’s on.',
      action: 'Turn off Do Not Disturb',
    },
    do_not_disturb_schedule: {
      title: 'Do Not Disturb is scheduled now',
      message: 'Visitors can’t ring this phone during the hours you chose.',
      action: 'Change the schedule',
    },
    no_push_token: {
      title: 'This phone isn’t set up for calls yet',
      message: 'For now it only rings while Lintel is open.',
      action: 'Set up this phone',
    },
    push_not_configured: {
      title: 'Your property hasn’t turned on phone alerts',
      message: 'Calls only ring while Lintel is open. Ask your property manager to turn them on.',
      action: 'Test again',
    },
    not_delivered: {
      title: 'The test call didn’t arrive',
      message: 'Check that battery saver and data limits let Lintel run in the background.',
      action: 'Open phone settings',
    },
  },
  checks: {
    heading: 'What a call needs',
    notifications: 'Notifications',
    fullScreen: 'Full-screen calls',
    doNotDisturb: 'Do Not Disturb',
    delivery: 'Call delivery',
    on: 'On',
    off: 'Off',
    working: 'Working',
    notWorking: 'Not working',
    notTested: 'Not tested',
  },
  noProperty: {
    title: 'No property linked yet',
    message: 'Ask your property manager for an invitation, then test your phone.',
  },
  offline: 'Offline — connect to test your phone',
};

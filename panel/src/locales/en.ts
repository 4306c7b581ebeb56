export default {
  actions: {
    back: 'Back',
    done: 'Done',
    retry: 'Try again',
  },
  language: 'Language',
  unit: 'Unit {{name}}',
  keyboard: {
    label: 'On-screen keyboard',
    space: 'Space',
    delete: 'Delete',
    clear: 'Clear',
  },
  connection: {
    title: 'Connecting…',
    message: 'The panel will be ready as soon as it is online.',
    lost: 'No connection. Reconnecting…',
  },
  pairing: {
    title: 'Set up this panel',
    message: 'Enter the pairing code from the Lintel console.',
    revoked:
      'This panel is out of service. The property manager can connect it again with a new code.',
    code: 'Pairing code',
    submit: 'Pair panel',
    invalid: 'That code is wrong or has expired. Check it, or create a new one.',
  },
  errors: {
    rateLimited: 'Too many tries. Please wait a moment.',
    network: 'We couldn’t connect. Please try again.',
  },
  home: {
    welcome: 'Welcome to',
    call: 'Call a resident',
    callHint: 'Search by unit or name',
    pin: 'Enter a PIN',
    scan: 'Scan a pass',
    frontDesk: 'Front desk',
    cameraNotice: 'When you call, your photo and live video go to the people you call.',
  },
  directory: {
    title: 'Who are you visiting?',
    search: 'Unit or name',
    call: 'Call',
    select: 'Select',
    loading: 'Loading the directory',
    noMatch: 'Nothing matches “{{search}}”',
    noMatchHint: 'Not everyone lists their name. Try the unit number.',
    empty: 'No units are listed yet',
    emptyHint: 'Please contact the property manager.',
    more: 'Type a unit or name to find more.',
    unitRequired: 'Which unit is your PIN for?',
  },
  call: {
    calling: 'Calling…',
    connecting: 'Answered. Connecting…',
    connected: 'Connected',
    talking: 'Connected. You can talk now.',
    noMedia: 'They can’t hear you yet, but they can still let you in.',
    noMicrophone: 'The microphone isn’t working. They can still let you in.',
    voiceOnly: 'Voice call',
    selfView: 'What the resident will see',
    cancel: 'Cancel call',
    end: 'End call',
    again: 'Call again',
    reply: 'Message for you',
    leaveMessage: 'Leave a message',
  },
  outcomes: {
    unanswered: {
      title: 'No answer',
      message: 'Nobody at {{unit}} could pick up.',
    },
    unavailable: {
      title: 'Unavailable',
      message: '{{unit}} can’t take calls right now.',
    },
    ended: {
      title: 'Call ended',
      message: 'Thank you for your visit.',
    },
    failed: 'The call didn’t go through',
  },
  replies: {
    on_my_way: 'On my way',
    leave_at_door: 'Leave it at the door',
    come_back_later: 'Please come back later',
  },
  message: {
    title: 'Message for {{unit}}',
    presets: {
      delivery_left: 'I left a delivery',
      will_return: 'I’ll come back later',
      please_call: 'Please call me',
    },
    write: 'Write your own',
    field: 'Your message',
    send: 'Send message',
    sent: 'Message sent',
    sentHint: 'It’s saved with your call.',
    notAllowed: 'This call can’t take a message anymore.',
  },
  door: {
    title: 'The door is open',
    message: 'Please come in.',
  },
  keypad: {
    title: 'Enter your PIN',
    hint: 'The 6 digits that your host sent you',
    progress: '{{digitCount}} of 6 digits entered',
  },
  scanner: {
    title: 'Show your pass',
    hint: 'Hold the QR code up to the camera, with your screen bright.',
    preview: 'Camera view',
    failed: 'The camera isn’t working',
    failedHint: 'You can still call your host.',
  },
  entry: {
    checking: 'One moment…',
    opensAt: 'It works from {{time}}.',
    retryIn: 'Try again in {{minutes}} min, or call your host.',
    hostNotified: 'Your host has been notified',
    hostNotifiedHint: 'Please wait here. They can let you in from their phone.',
  },
  refusals: {
    pass_not_started: {
      title: 'You’re a little early',
      message: 'This pass hasn’t started yet.',
    },
    pass_outside_hours: {
      title: 'This pass works at other times',
      message: 'It only opens on certain days and hours.',
    },
    pass_expired: {
      title: 'This pass has expired',
      message: 'Your host can send you a new one.',
    },
    pass_revoked: {
      title: 'This pass is no longer valid',
      message: 'Please check with your host.',
    },
    pass_used_up: {
      title: 'This pass has been used up',
      message: 'Your host can send you a new one.',
    },
    pass_wrong_entrance: {
      title: 'This pass is for another entrance',
      message: 'Your invitation says where it works.',
    },
    pass_unknown: {
      title: 'We don’t recognize that pass',
      message: 'Show the QR code that your host sent you.',
    },
    pin_unknown: {
      title: 'That PIN didn’t work',
      message: 'Check the digits and try again.',
    },
    pin_entry_paused: {
      title: 'PIN entry is paused',
      message: 'You can still call your host.',
    },
    entrance_offline: {
      title: 'This entrance is offline',
      message: 'Your pass wasn’t used. Try another entrance, or call your host.',
    },
    entrance_timeout: {
      title: 'The entrance didn’t respond',
      message: 'If the door is still locked, try again.',
    },
    rate_limited: {
      title: 'Too many tries',
      message: 'Please wait a moment.',
    },
    network_error: {
      title: 'We couldn’t connect',
      message: 'If the door is still locked, try again.',
    },
  },
};

export const help = {
  title: 'Help',
  caption: 'Battery, permissions, questions',
  questions: 'Common questions',
  background: {
    title: 'Keep sharing with the screen off',
    workerMessage: 'Phones pause apps to save battery. These settings keep your workday recording.',
    adminMessage: "Phones pause apps to save battery. If a worker's pin often turns grey, check these on their phone.",
    android: {
      name: 'Android',
      location: 'Under Permissions, set Location to "Allow all the time" and keep precise location on.',
      battery: 'Under Battery, choose "Unrestricted".',
      system: 'On Samsung, Xiaomi, Huawei and Oppo, allow auto-start and take Jornada out of sleeping apps.',
    },
    ios: {
      name: 'iPhone',
      location: 'Under Location, choose "Always" and keep Precise Location on.',
      battery: 'Keep Background App Refresh on, and Low Power Mode off if you can.',
      system: "Don't swipe Jornada out of the app switcher during the workday.",
    },
    phoneType: 'Phone type',
    openSettings: 'Open Settings',
  },
  topics: {
    offline: {
      question: 'What happens without a connection?',
      answer:
        'The phone keeps recording, and starting, ending and marking stops all work. Everything uploads with its real time when the connection is back.',
    },
    forgotToEnd: {
      question: 'What if a workday is never ended?',
      answer:
        'It ends by itself after 14 hours, or after 3 hours with no location. The worker gets a reminder after 10 hours.',
    },
    failedDelivery: {
      question: "What if I can't deliver?",
      answer: "Open the stop, tap Couldn't deliver and choose a reason. Your administrator gets an alert.",
    },
    wrongStop: {
      question: 'What if I mark the wrong stop?',
      answer: 'Tap Undo, or open the stop later and tap Reopen stop.',
    },
    wrongHours: {
      question: 'What if I forget to start or end?',
      answer:
        'If you forgot to end, open that day in My hours and tap I finished earlier. Your locations after that time are deleted. To add time, ask your administrator.',
    },
    battery: {
      question: 'Does it drain the battery?',
      answer: 'GPS runs only during the workday. For long days, keep a charger in the vehicle.',
    },
    newPhone: {
      question: 'Can I change phones mid-day?',
      answer: 'Yes. Sign in on the other phone and continue your workday there. The first phone stops sharing.',
    },
    invite: {
      question: 'How does a worker join?',
      answer:
        'An administrator opens Team and taps Invite worker. The worker signs in and enters the code, which works once and lasts 7 days.',
    },
    stale: {
      question: 'Why is a pin grey?',
      answer:
        'No location has arrived for 5 minutes. The phone may be off or without signal. What it recorded meanwhile appears when it reconnects.',
    },
    late: {
      question: 'When is a stop late?',
      answer: "When the worker hasn't reached it 10 minutes after its due time. You get one alert for it.",
    },
  },
  privacy: {
    title: 'What is shared',
    caption: 'What your company sees, and when',
    heading: 'Only during the workday',
    message: 'Sharing starts when a worker taps Start workday and stops when it ends. Nobody else can turn it on.',
    sections: { shared: 'Shared while working', neverShared: 'Never shared', access: 'Who sees it' },
    location: {
      title: 'Location and trips',
      caption: 'About every 30 seconds, also with the screen off or the app closed',
    },
    hours: { title: 'Hours and distance', caption: 'When the workday and each break start and end' },
    stops: { title: 'Stops', caption: 'Arrivals, outcomes, and any note or photo the worker adds' },
    phone: { title: 'Phone status', caption: 'Battery level, and whether location is on, precise or simulated' },
    offShift: {
      title: 'Location outside work',
      caption: 'Nothing is recorded before or after a workday, or on a break',
    },
    personal: { title: 'Anything else on the phone', caption: 'No contacts, messages, calls, gallery or other apps' },
    admins: { title: "The company's administrators", caption: "Workers see their own trips, never each other's" },
    retention: {
      title: 'For a limited time',
      caption: "Locations and photos are deleted after the plan's history period. Hours and distances remain.",
      days_one: 'Locations and photos are deleted after {{count}} day. Hours and distances remain.',
      days_other: 'Locations and photos are deleted after {{count}} days. Hours and distances remain.',
    },
    crashReports: 'Crash reports contain no location, email or sign-in details.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'Live location for delivery teams, only during the workday.',
    legal: 'Legal',
    terms: 'Terms of service',
    privacy: 'Privacy policy',
    creditsTitle: 'Credits',
    credits: {
      OpenStreetMap: 'Addresses and streets © OpenStreetMap contributors (ODbL)',
      GeoNames: 'Cities from GeoNames (CC BY 4.0)',
      Poppins: 'Typeface by Indian Type Foundry (SIL Open Font License)',
      Ionicons: 'Icons by Ionic (MIT)',
    },
  },
};

export const common = {
  appName: 'Jornada',
  save: 'Save',
  saved: 'Saved',
  signOut: 'Sign out',
  terms: 'Terms',
  privacy: 'Privacy',
  roles: { admin: 'Administrator', worker: 'Worker' },
  tabs: {
    routes: 'Routes',
    places: 'Places',
    map: 'Map',
    team: 'Team',
    alerts: 'Alerts',
    myHours: 'My hours',
    today: 'Today',
    profile: 'Profile',
  },
  connection: {
    retrying: "Can't reach server, retrying",
    dataAge: 'Last updated {{age}} ago',
  },
  validation: {
    tooLong: 'Use {{maxLength}} characters or fewer',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'Dates and due times follow it on every phone.',
    search: 'Search by city or country',
    noMatchTitle: 'No time zone found',
    noMatchMessage: 'Try the name of your country.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Nothing was lost. If your workday is on, it is still being recorded.',
    reload: 'Reload Jornada',
  },
};

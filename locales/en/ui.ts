export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  done: 'Done',
  loadFailed: "Couldn't load this",
  loading: 'Loading',
  retry: 'Try again',
  selectTime: 'Select time',
  discard: {
    title: 'Discard changes?',
    message: "Your changes haven't been saved and will be lost.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};

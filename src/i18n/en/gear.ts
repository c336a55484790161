export const gear = {
  add: 'Add gear',
  editTitle: 'Edit gear',
  empty: {
    title: 'No gear yet',
    add: 'Add your first piece',
    message:
      'Keep your turntable, cartridge, amp and speakers here, with the settings you always forget.',
  },
  missing: { title: 'This gear is gone', message: 'It may have been deleted on another phone.' },
  types: {
    turntable: 'Turntable',
    cartridge: 'Cartridge',
    amp: 'Amp',
    speakers: 'Speakers',
    other: 'Other',
  },
  brandExamples: {
    turntable: 'Technics',
    cartridge: 'Ortofon',
    amp: 'Marantz',
    speakers: 'Wharfedale',
    other: 'Pro-Ject',
  },
  fields: {
    type: 'Type',
    brand: 'Brand',
    model: 'Model',
    notes: 'Notes',
    notesPlaceholder: 'Tracking force, last service, serial number',
  },
  brandRequired: 'Enter the brand.',
  tooLong: 'Use at most {{maxLength, number}} characters.',
  photo: { label: 'Photo of {{name}}', change: 'Change photo', remove: 'Remove photo' },
  delete: {
    action: 'Delete gear',
    title: 'Delete {{name}}?',
    message: 'Its notes and photo go with it. This can’t be undone.',
    done: 'Gear deleted',
  },
} as const;

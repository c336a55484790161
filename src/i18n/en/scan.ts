export const scan = {
  title: 'Scan',
  aim: 'Point at the barcode on the sleeve',
  aimNext: 'Ready for the next record',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  barcode: 'Barcode',
  barcodePlaceholder: 'Or type the digits',
  invalidBarcode: 'Enter all the digits under the bars, usually 12 or 13.',
  check: 'Check',
  intro: {
    title: 'Do I own this?',
    message:
      'Your own collection is checked first, even without signal. Records from before the 1980s rarely have a barcode.',
    search: 'Search the catalog',
  },
  denied: {
    title: 'Ringwear can’t use the camera',
    message: 'Allow access in Settings to scan, or type the digits below.',
  },
  status: {
    owned: 'You own this',
    otherPressingOwned: 'You own another pressing',
    undetermined: 'Can’t tell yet',
    barcodeNotOwned: 'No record of yours has this barcode',
    notOwned: 'Not in your collection',
  },
  pendingRecords_one: 'The barcode of {{count, number}} record of yours hasn’t been fetched yet.',
  pendingRecords_other:
    'The barcodes of {{count, number}} of your records haven’t been fetched yet.',
  collectionLoading: 'Your collection hasn’t finished loading on this phone.',
  otherPressingPossible: 'You may still own another pressing.',
  manualRecords_one: '{{count, number}} record entered by hand has no barcode to compare.',
  manualRecords_other: '{{count, number}} records entered by hand have no barcode to compare.',
  otherPressings: 'Your other pressings',
  catalogPressings: 'Pressings with this barcode',
  noPressings: 'The catalog has no vinyl with this barcode.',
} as const;

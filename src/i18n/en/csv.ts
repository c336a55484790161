export const csv = {
  title: 'CSV file',
  message: 'Use a Discogs collection export, or one from Ringwear. No linked account needed.',
  chooseFile: 'Choose a CSV file',
  showSteps: 'How to get your Discogs export',
  hideSteps: 'Hide the steps',
  steps: {
    request: 'Sign in on discogs.com, open your collection and choose Export.',
    download: 'Request a Collection export and download it when it’s ready.',
    choose: 'If it arrives as a ZIP, tap it in your files to unpack it. Then choose the CSV here.',
  },
  openDiscogs: 'Open Discogs',
  errors: {
    csv_too_large: 'That file is over 20 MB. Split it into smaller files and import each one.',
    csv_too_many_rows:
      'That file has over 100,000 rows. Split it into smaller files and import each one.',
    csv_not_utf8:
      'That file isn’t UTF-8 text, so names could come out garbled. In your spreadsheet, save it as “CSV UTF-8”. If it’s a ZIP, unpack it first.',
    csv_empty: 'That file has no records in it. Export your collection again and choose that file.',
    csv_missing_header:
      'That file has no heading row with Artist, Title and release_id. Choose a collection export from Discogs or Ringwear.',
    csv_duplicate_column:
      'Two columns in that file have the same heading. Rename or remove one and try again.',
    csv_wantlist:
      'That’s a wantlist, not a collection. On Discogs, export your Collection and choose that file.',
    csv_broken_quoting:
      'Many rows in that file have a quotation mark out of place. Export it again and choose the new file.',
    export_unsent_changes:
      'Some changes on this phone haven’t synced yet and would be missing from the file. Try again in a moment.',

    broken_quoting: 'A quotation mark is missing or out of place.',
    extra_cells: 'It has more cells than there are headings. Look for a stray comma.',
    missing_cells: 'It ends before its artist, title and release_id.',
    missing_artist_or_title: 'The artist or title is empty.',
    unreadable_release_id: 'The release_id isn’t a full Discogs release number.',
    ambiguous_date:
      'Date Added could be day-first or month-first, so today’s date was used. Dates like 2024-05-09 always work.',
    unreadable_date:
      'Date Added isn’t a past date that Ringwear can read, so today’s date was used. Dates like 2024-05-09 always work.',
    unreadable_year: 'Released isn’t a year, so it was left empty.',
    unreadable_grade: 'A condition isn’t a grade like VG+, so it was left ungraded.',
    unreadable_price: 'The purchase price isn’t an amount like 12.50, so it was left empty.',
    other_currency: 'The purchase price is in another currency, so it was left empty.',
    unknown_genre: 'A genre that Discogs doesn’t list was left out.',
    rounded_catalog_number:
      'A spreadsheet shortened the catalog number to something like 6.03E+11, so it was left empty.',
    text_too_long: 'A cell was too long to keep whole, so its end was cut off.',
  },
} as const;

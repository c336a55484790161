"""Generated cover art: a geometric motif in a four-color palette, with artist and title."""

// Stands in for a part that is left out.

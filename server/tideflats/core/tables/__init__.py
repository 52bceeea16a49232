"""The reader, cell parsers and result of every table upload."""

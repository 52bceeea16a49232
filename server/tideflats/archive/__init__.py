"""Search of past boards and tapes, and the dispatch summary."""

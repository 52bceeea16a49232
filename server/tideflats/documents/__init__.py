"""Working rules, contract references and the safety code."""

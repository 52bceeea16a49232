"""Breaks a private loopback deployment on purpose: `python -m tests.fault_drill [SCENARIO...]`."""

"""Terminals, job codes, premiums, holidays, pay periods and the dispatch schedule."""

"""Officers and committees."""

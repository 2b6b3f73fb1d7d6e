"""Exchange rates and recorded sales."""

"""The rugs that a signed-in customer has saved."""

"""Settings of the manager console."""

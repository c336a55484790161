"""An invented catalog, generated deterministically from release and master ids."""

"""Users, device credentials, sessions and recovery by email."""

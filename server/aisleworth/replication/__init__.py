"""The routes with which a phone exchanges all kinds of synced records at once."""

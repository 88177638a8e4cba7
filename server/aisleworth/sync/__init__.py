"""Per-field last-write-wins, for the records that phones edit offline."""

"""Amazon's Selling Partner API: wire formats in, typed values out."""

"""Settings of Apple Wallet and Google Wallet."""

"""All notes of a user: lists, totals, insights and exports."""

"""Turns positioned words into a bill. Pure functions: no database, settings or OCR."""

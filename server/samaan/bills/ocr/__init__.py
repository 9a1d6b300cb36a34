"""Reads page images with RapidOCR. Import this package lazily: its libraries are large."""

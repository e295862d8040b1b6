"""Questions, stages, sections and lessons."""

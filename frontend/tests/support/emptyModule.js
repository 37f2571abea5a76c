// Jest loads this in place of a CSS file.

// Jest cannot compile the stylesheet; class names pass through unstyled.
export {}

# Keeps double quotes around attributes: a link preview crawler may not use a full HTML parser.
printWidth: 110

module.exports = {
    arrowParens: 'avoid',
    bracketSameLine: true,
    bracketSpacing: false,
    singleQuote: true,
    trailingComma: 'none',
    tabWidth: 4,
    overrides: [{files: ['*.json', '*.md'], options: {tabWidth: 2}}]
};

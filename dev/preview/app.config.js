const { expo } = require('../../app.json');

module.exports = { ...expo, platforms: ['web'], icon: undefined, web: { output: 'single' } };

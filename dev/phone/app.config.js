const { expo } = require('../../app.json');

// Asset paths are relative to the project, which is two directories below the root.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../assets/'));

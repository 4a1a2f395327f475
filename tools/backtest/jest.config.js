module.exports = require('@rail/config/jest-node');

module.exports = require('../config/metro').createMetroConfig(__dirname);

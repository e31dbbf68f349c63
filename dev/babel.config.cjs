module.exports = { extends: "../mobile/babel.config.cjs" };

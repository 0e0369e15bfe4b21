const path = require('node:path');

module.exports = {
  dependencies: {
    'apple-services': {
      root: path.join(__dirname, 'modules', 'apple-services'),
      platforms: { android: null },
    },
  },
};

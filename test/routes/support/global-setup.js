const { require: requireTypeScript } = require('tsx/cjs/api')

module.exports = () =>
  requireTypeScript('../../support/media-fixtures.ts', __filename).generateMediaFixtures()

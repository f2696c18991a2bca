// The app imports the library's pictures. Metro resolves each to an asset id; here it is its path.
require.extensions['.webp'] = (module, filename) => {
  module.exports = filename;
};

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** app.json is the release configuration. A native debug build also needs the network, to load its bundle from Metro. */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'development') return config;

  const blockedPermissions = config.android.blockedPermissions.filter((name) => name !== INTERNET_PERMISSION);
  return { ...config, android: { ...config.android, blockedPermissions } };
};

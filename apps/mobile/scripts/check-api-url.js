// Gradle, Xcode and `npm run build` each run this before they make a release bundle.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/[a-z0-9.-]+(:\d+)?$/.test(apiUrl)) {
  process.stderr.write(
    `error: EXPO_PUBLIC_API_URL is "${apiUrl}". A release needs the server's https address, ` +
      'in lower case and with no path or final slash, such as https://care.example.org\n'
  );
  process.exitCode = 1;
}

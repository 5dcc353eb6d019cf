<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Dozemark sign-in code</title>
  </head>
  <body style="margin: 0; padding: 40px 24px; background: #faf6ee; color: #211e2b">
    <div style="max-width: 420px; margin: 0 auto; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <p style="margin: 0; font: bold 18px Georgia, serif; color: #85500d">Dozemark</p>
      <h1 style="margin: 24px 0 16px; font: bold 26px Georgia, serif">Your sign-in code</h1>
      <div style="padding: 20px; border-radius: 16px; background: #f6ddb6; text-align: center">
        <strong style="font-size: 34px; letter-spacing: 8px; color: #3a2100">$code</strong>
      </div>
      <p>Enter it in the app within $lifetime_minutes minutes. It works once.</p>
      <p style="font-size: 14px; color: #5f596b">
        If you didn't ask for a code, you can ignore this email.
      </p>
    </div>
  </body>
</html>

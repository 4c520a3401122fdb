<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F5F7FA; color: #1A1D23; font: 16px/1.5 Poppins, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px">
      <tr>
        <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background: #0D2847; color: #FFD75E; font-size: 24px; font-weight: 700">Nods</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #E2E7EF; border-top: 0; border-radius: 0 0 16px 16px; background: #FFFFFF">
          <h1 style="margin: 0 0 8px; font-size: 20px; font-weight: 600">{{ subject }}</h1>
          <p style="margin: 0">{{ instruction }} It works once, for {{ lifetime_minutes }} minutes.</p>
          <p style="margin: 20px 0; padding: 16px; border-radius: 12px; background: #FFF6DA; color: #0D2847; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
          <p style="margin: 0; color: #565E6B; font-size: 14px">If you didn’t ask for it, you can ignore this email. Never share this code with anyone.</p>
        </td>
      </tr>
    </table>
  </body>
</html>

<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px 16px;background:#f5f7fa;color:#050916;font:16px/1.5 Poppins,Helvetica,Arial,sans-serif">
  <div style="max-width:440px;margin:0 auto;background:#ffffff;border-radius:12px;overflow:hidden">
    <div style="padding:20px 24px;background:#1b7a43;color:#ffffff;font-size:20px;font-weight:600">Swathline</div>
    <div style="padding:24px">
      <a href="{{ mail.link }}" style="display:block;padding:20px;border-radius:12px;background:#1b7a43;color:#ffffff;font-weight:600;text-align:center;text-decoration:none">Sign in to Swathline</a>
      <p style="margin:24px 0 8px">Reading this on another device? Enter this code instead:</p>
      <p style="margin:0;padding:12px;border-radius:12px;background:#e3f6ea;font-size:32px;font-weight:600;letter-spacing:6px;text-align:center">{{ mail.code }}</p>
      <p style="margin:24px 0 0;color:#566180;font-size:13px">The link and the code work once, for {{ lifetime_minutes }} minutes. If you did not ask to sign in, ignore this email.</p>
    </div>
  </div>
</body>
</html>

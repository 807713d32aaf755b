import { createTransport } from 'nodemailer';

import type { MailSettings } from '@/server/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(settings: MailSettings): Mailer {
  const transport = createTransport(settings.SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}

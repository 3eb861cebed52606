import { createTransport, type Transporter } from 'nodemailer';
import { originOf, type Settings } from '../settings';

const TIMEOUT_MS = 10_000;

export type Delivery = 'sent' | 'failed' | 'off';

export class Mailer {
  /** Where links point. It is never taken from a request, whose Host header anyone can write. */
  origin: string;
  private readonly transport: Transporter | null;

  constructor(private readonly settings: Settings) {
    this.origin = originOf(settings);
    const timeouts = {
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    };
    this.transport = settings.smtpUrl
      ? createTransport({ url: settings.smtpUrl, ...timeouts })
      : null;
  }

  get canMail(): boolean {
    return this.transport !== null;
  }

  async send(to: string, subject: string, paragraphs: string[]): Promise<Delivery> {
    if (!this.transport) return 'off';
    const from =
      this.settings.mailFrom ?? `Cemetery Plot Records <records@${new URL(this.origin).hostname}>`;
    try {
      await this.transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text: paragraphs.join('\n\n'),
      });
      return 'sent';
    } catch (error) {
      // The error's message can quote the address.
      console.error(
        `Mail could not be sent through SMTP_URL (${(error as NodeJS.ErrnoException).code}).`,
      );
      return 'failed';
    }
  }
}

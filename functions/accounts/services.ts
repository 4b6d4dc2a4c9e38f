export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface AccountServices {
  sendMail(mail: Mail): Promise<unknown>;
}

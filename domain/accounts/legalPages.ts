/** The public pages that both app stores ask for, on the link host. */
export const legalPages = {
  terms: { title: 'Terms of use', path: '/terms' },
  privacy: { title: 'Privacy policy', path: '/privacy' },
  deletion: { title: 'Delete your account', path: '/delete-account' },
};

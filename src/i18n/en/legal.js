export const legal = {
  about: {
    title: "About",
    sections: [
      {
        title: "Not medical advice",
        body: "Dotwell is a reminder app, not a medical one. Its water target, workouts and recipes are general suggestions. If you’re pregnant, have a health condition or have been told to limit fluids, ask a doctor first. Stop any exercise that hurts.",
      },
      {
        title: "Credits",
        body: "Messages, built-in routines and translations are model-written. The typeface is Readex Pro (SIL Open Font License), and the icons are Lucide (ISC License).",
      },
    ],
  },
  privacy: {
    title: "Privacy",
    sections: [
      {
        title: "Without an account",
        body: "Your plan and history stay on your phone, and in any backup that you or your phone makes. Reminders are scheduled on the phone. Dotwell has no adverts, analytics or trackers.",
      },
      {
        title: "With an account",
        body: "The Dotwell server stores your email address, your plan (including weight, sex and activity), your answers and their times, the lifestyles you save or publish, and the reports you make. They’re used only to sign you in, sync your phones and run the Store. Your address is passed to a mail server to send your code.",
      },
      {
        title: "The Store",
        body: "Browsing sends your search to the server, which doesn’t keep it. The Habits screen asks it for updates to the lifestyles that you adopted. Opening or updating one that you bought sends its receipt. What you publish is public, with your creator name. Creators see how many accounts adopted a lifestyle, never which.",
      },
      {
        title: "Your choices",
        body: "You can export everything in Settings, under Backup. Deleting your account erases its data from the server at once, though the server’s own backups keep a copy until they’re replaced. People who adopted your lifestyles keep their copies.",
      },
    ],
  },
  terms: {
    title: "Terms",
    sections: [
      {
        title: "Using Dotwell",
        body: "Dotwell offers general wellbeing reminders, as they are, and no medical advice. Your phone decides when a notification is shown, so don’t rely on Dotwell for medication or as an alarm clock.",
      },
      {
        title: "Trial and purchases",
        body: "The first 14 days are free and need no card. After that, changing your schedule needs a subscription, while reminders, history and backups stay free. A paid lifestyle is a separate, one-off purchase. Your app store handles payment, renewal, cancellation and refunds.",
      },
      {
        title: "What you publish",
        body: "Your lifestyles remain yours. By publishing one, you let Dotwell show it and let those who adopt it keep a copy. It must be your own work, safe and respectful. Moderators hide lifestyles that break these rules.",
      },
    ],
  },
};

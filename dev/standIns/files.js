const element = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

export const files = {
  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    element("a", { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  pick: () =>
    new Promise((resolve) => {
      const input = element("input", {
        type: "file",
        onchange: () => resolve(input.files[0]),
        oncancel: () => resolve(null),
      });
      input.click();
    }),
};

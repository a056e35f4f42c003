/** Sets several `values` of a Final Form `form` in one update. */
export const changeFormValues = (form, values) =>
  form.batch(() => {
    for (const [name, value] of Object.entries(values)) {
      form.change(name, value);
    }
  });

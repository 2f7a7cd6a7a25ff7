const errorMessage = document.getElementById("error-message");

export function showError(error) {
  errorMessage.textContent = error.message;
}

/** An event handler that disables its button while `action` runs, and shows the error if it fails. */
export function createActionHandler(action) {
  return async (event) => {
    event.preventDefault();
    const button = event.submitter ?? event.currentTarget;
    errorMessage.textContent = "";
    button.disabled = true;
    try {
      await action();
    } catch (error) {
      showError(error);
    } finally {
      button.disabled = false;
    }
  };
}

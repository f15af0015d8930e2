export const errors = {
  unexpected:
    "Un problème est survenu. Vos données sont intactes, vous pouvez réessayer.",
  check_fields: "Certains champs sont à revoir.",
  number_range: "Saisissez un nombre entre {{min}} et {{max}}.",
  whole_range: "Saisissez un nombre entier entre {{min}} et {{max}}.",
  day_too_short:
    "Prévoyez au moins 4 heures entre le réveil et le retour au calme.",
  night_too_short: "Prévoyez au moins 3 heures au lit.",
  too_many_slots:
    "Cela porterait le nombre de rappels d’une journée à {{total}}, pour une limite de {{max}}. Désactivez d’abord quelques habitudes.",
  no_days: "Choisissez au moins un jour.",
  title_length: "Le titre doit compter de {{min}} à {{max}} caractères.",
  item_title_length: "Le nom doit compter de {{min}} à {{max}} caractères.",
  description_length: "La description peut compter jusqu’à {{max}} caractères.",
  step_length: "Une étape doit compter de {{min}} à {{max}} caractères.",
  tag_length: "Un tag peut compter jusqu’à {{max}} caractères.",
  name_length: "Le nom public doit compter de {{min}} à {{max}} caractères.",
  name_is_email: "Ce nom est public : il ne peut pas être une adresse e-mail.",
  name_reserved: "Choisissez un nom qui ne contient pas « Dotwell ».",
  reason_length: "Le motif doit compter de {{min}} à {{max}} caractères.",
  item_count: "Une routine doit compter de {{min}} à {{max}} activités.",
  step_count: "Une liste doit compter de {{min}} à {{max}} étapes.",
  tag_count: "Choisissez jusqu’à {{max}} tags.",

  snooze_after_boundary:
    "Report indisponible : le rappel sonnerait après le début du retour au calme.",
  snooze_before_wake:
    "Report indisponible : le rappel sonnerait avant votre réveil.",
  reminder_gone:
    "Ce rappel ne fait plus partie de votre programme, donc rien n’a été coché.",
  reminders_unscheduled:
    "Votre téléphone n’a pas accepté certains rappels. Dotwell réessaiera à sa prochaine ouverture.",

  storage_unreadable:
    "Dotwell n’a pas pu lire ses données pour le moment. Rien n’a été modifié.",
  storage_unwritable:
    "Enregistrement impossible. Votre téléphone manque peut-être d’espace.",
  storage_damaged:
    "Une partie de vos données enregistrées est endommagée. Rien n’a été écrasé.",
  storage_newer:
    "Ces données viennent d’une version plus récente de Dotwell. Mettez l’appli à jour pour les ouvrir.",

  backup_encoding:
    "Ce fichier n’est pas un texte en UTF-8. Choisissez une sauvegarde Dotwell, ou réenregistrez-le en UTF-8.",
  backup_foreign: "Ce fichier n’est pas une sauvegarde Dotwell.",
  backup_truncated:
    "Cette sauvegarde est incomplète ou n’est plus un fichier JSON valide. Essayez de copier à nouveau le fichier.",
  backup_damaged:
    "Cette sauvegarde contient des valeurs que Dotwell ne peut pas accepter. Rien n’a été restauré.",
  backup_newer:
    "Cette sauvegarde vient d’une version plus récente de Dotwell. Mettez l’appli à jour pour la restaurer.",
  backup_too_large:
    "Ce fichier dépasse 50 Mo : c’est trop pour une sauvegarde.",

  offline: "Vous êtes hors ligne. Réessayez quand vous aurez une connexion.",
  no_server: "Cette version de Dotwell n’est reliée à aucun serveur.",
  server_error:
    "Le serveur a rencontré un problème. Réessayez dans un instant.",
  invalid_request:
    "Le serveur n’a pas accepté la demande. Vérifiez que Dotwell est à jour.",
  not_found:
    "Le serveur ne propose pas cette fonction. Vérifiez que Dotwell est à jour.",
  too_large:
    "Ce contenu est trop long pour être envoyé. Essayez de le raccourcir.",
  rate_limited: "Trop de tentatives. Merci de patienter {{duration}}.",
  invalid_email: "Saisissez une adresse e-mail, comme nom@example.com.",
  invalid_code: "Saisissez les six chiffres reçus par e-mail.",
  wrong_code: "Ce code n’est pas le bon. Vérifiez le dernier e-mail reçu.",
  code_expired: "Ce code n’est plus valable. Demandez-en un nouveau.",
  mail_failed:
    "L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez dans un instant.",
  unauthorized:
    "Merci de vous reconnecter. Vos données et vos rappels sont toujours sur ce téléphone.",
  forbidden: "Votre compte ne permet pas cette action. Rien n’a changé.",
  invalid_record: "Contient une valeur qui ne peut pas être acceptée.",
  account_full: "Votre compte n’a plus d’espace de stockage.",

  lifestyle_gone:
    "Cette routine n’est pas dans la Boutique. Si vous l’aviez adoptée, elle reste dans votre programme.",
  lifestyle_malformed:
    "Cette routine est illisible et ne peut donc pas être adoptée.",
  lifestyle_hidden:
    "L’équipe de modération a masqué cette routine : elle ne peut pas être republiée.",
  too_many_lifestyles: "Un compte peut contenir jusqu’à {{max}} routines.",
  purchases_unavailable:
    "Les achats ne sont pas disponibles dans cette version de Dotwell.",
  purchase_cancelled: "L’achat a été annulé. Rien n’a changé.",
  purchase_failed:
    "Le magasin d’applications n’a pas pu terminer l’opération. Rien n’a changé.",
  purchase_unconfirmed:
    "Votre achat n’a pas pu être confirmé : les étapes restent verrouillées.",
};

{#- Mail clients ignore style sheets and web fonts, so the layout uses tables and inline styles. -#}
{%- set serif = "'Playfair Display', Georgia, 'Times New Roman', serif" -%}
{%- set sans = "'Source Sans 3', -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif" -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; background: #faf6f0">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #faf6f0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; color: #2e1f15; font: 16px/24px {{ sans }}">
            <tr>
              <td align="center" style="padding-bottom: 24px; font: 600 28px/32px {{ serif }}">Kargha</td>
            </tr>
            <tr>
              <td style="padding: 32px 28px 16px; border: 1px solid #e4ddd4; border-top: 4px solid #a8461f; border-radius: 16px; background: #ffffff">
                <h1 style="margin: 0 0 16px; font: 600 26px/32px {{ serif }}">{{ content.heading }}</h1>
                {%- for paragraph in content.paragraphs %}
                <p style="margin: 0 0 16px">{{ paragraph }}</p>
                {%- endfor %}
                {%- if content.code %}
                <p style="margin: 24px 0; padding: 20px 0 20px 8px; border-radius: 12px; background: #efe6d9; font-size: 34px; font-weight: 600; line-height: 40px; letter-spacing: 8px; text-align: center">{{ content.code }}</p>
                {%- endif %}
                {%- if content.details %}
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 8px 0 16px; font: 15px/22px {{ sans }}">
                  {%- for label, value in content.details %}
                  <tr>
                    <td valign="top" style="padding: 10px 16px 10px 0; border-top: 1px solid #e4ddd4; color: #6b5949">{{ label }}</td>
                    <td valign="top" align="right" style="padding: 10px 0; border-top: 1px solid #e4ddd4; color: #2e1f15; font-weight: 600">{{ value }}</td>
                  </tr>
                  {%- endfor %}
                </table>
                {%- endif %}
                {%- if content.action %}
                <a href="{{ content.action.url }}" style="display: block; margin: 8px 0 16px; padding: 14px 20px; border-radius: 12px; background: #a8461f; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ content.action.label }}</a>
                {%- endif %}
                {%- if content.footnote %}
                <p style="margin: 0 0 16px; color: #6b5949; font-size: 14px; line-height: 20px">{{ content.footnote }}</p>
                {%- endif %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding-top: 24px; color: #6b5949; font-size: 11px; letter-spacing: 1.4px; text-transform: uppercase">Hand-knotted in India since 1979</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
